const SLACK = 2;
/** Fewer letters than this to a line is no longer text. */
const FEWEST_LETTERS = 3;

const ancestorsOf = ({ parent }) => (parent ? [parent, ...ancestorsOf(parent)] : []);
const isControl = ({ type, props }) => type === 'TextInput' || (props.accessible && props.focusable !== undefined);
const isHidden = ({ props, style }) => props['aria-hidden'] || props.accessibilityElementsHidden || style.opacity === 0;
const nameOf = ({ text, props, children }) => text || props.accessibilityLabel || children.map(nameOf).join(' ').trim();

/** Yoga takes the only flexible child of a row to need no room, so where a browser wraps it, a phone squeezes it. */
function neverWraps(box) {
  const { parent, style } = box;
  if (parent?.style.flexWrap !== 'wrap' || parent.children.length < 2) return false;
  const isFlexible = (other) => other.style.position !== 'absolute' && (other.style.flexGrow || other.style.flexShrink);
  const needsRoom = parseFloat(style.flexBasis) !== 0;
  return style.flexGrow && style.flexShrink && needsRoom && parent.children.filter(isFlexible).length === 1;
}

function faultOf(box, window) {
  if (neverWraps(box)) return 'never wraps: use max-w-full in place of shrink';
  const ancestors = ancestorsOf(box);
  if ([box, ...ancestors].some(isHidden)) return undefined;
  const scrollers = ancestors.filter(({ type }) => type === 'RCTScrollView');
  const scrolls = (horizontal) => scrollers.some(({ props }) => Boolean(props.horizontal) === horizontal);
  if (box.type === 'RCTScrollView' && Math.min(box.width, box.height) < 1) return 'has no room';
  if (!isControl(box) && !box.text?.trim()) return undefined;
  if (box.type === 'Text' && box.width + SLACK < Math.min(box.text.length, FEWEST_LETTERS) * box.letterWidth) {
    return 'is squeezed';
  }
  if (!scrolls(true) && (box.x < -SLACK || box.x + box.width > window.width + SLACK)) return 'is beside the window';
  if (!scrolls(false) && (box.y < -SLACK || box.y + box.height > window.height + SLACK)) return 'is below the window';
  // Android passes no touches to what lies outside its parent.
  const spilled = ({ y, height }) => box.y + box.height > y + height + SLACK;
  const frames = ancestors.slice(0, scrollers[0] ? ancestors.indexOf(scrollers[0]) : undefined);
  return frames.some((frame) => frame.height > 0 && spilled(frame)) ? 'hangs out of its parent' : undefined;
}

/** What a user could not read or reach among these boxes. */
const layoutFaults = (boxes, window) =>
  boxes.flatMap((box) => {
    const fault = faultOf(box, window);
    return fault ? [`"${nameOf(box).slice(0, 40)}" ${fault}`] : [];
  });

module.exports = { layoutFaults };
