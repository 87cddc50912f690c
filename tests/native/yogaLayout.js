/**
 * Lays a rendered tree out with Yoga, configured as React Native does it. Its rules differ from a browser's: above
 * all, a child that may grow makes its parent take all the room on offer. Text is measured by an average letter.
 */
const { PixelRatio, StyleSheet } = require('react-native');
const processAspectRatio = require('react-native/Libraries/StyleSheet/processAspectRatio').default;
const { loadYoga } = require('yoga-layout/load');

const LETTER_WIDTH = 0.5;
const LINE_HEIGHT = 1.2;
const EDGES = {
  '': 'ALL',
  Horizontal: 'HORIZONTAL',
  Vertical: 'VERTICAL',
  Left: 'LEFT',
  Right: 'RIGHT',
  Top: 'TOP',
  Bottom: 'BOTTOM',
};
const SIZES = ['width', 'height', 'minWidth', 'minHeight', 'maxWidth', 'maxHeight'];
const FLEX = ['flex', 'flexGrow', 'flexShrink', 'flexBasis'];
const CHOICES = {
  flexDirection: ['setFlexDirection', 'FLEX_DIRECTION'],
  flexWrap: ['setFlexWrap', 'WRAP'],
  justifyContent: ['setJustifyContent', 'JUSTIFY'],
  alignItems: ['setAlignItems', 'ALIGN'],
  alignSelf: ['setAlignSelf', 'ALIGN'],
  position: ['setPositionType', 'POSITION_TYPE'],
  overflow: ['setOverflow', 'OVERFLOW'],
  display: ['setDisplay', 'DISPLAY'],
};

let Yoga, config;

async function loadLayout() {
  Yoga = await loadYoga();
  config = Yoga.Config.create();
  config.setErrata(Yoga.ERRATA_ALL);
  config.setPointScaleFactor(2);
}

function applyStyle(node, style) {
  const given = (name, apply) => style[name] !== undefined && style[name] !== null && apply(style[name]);
  for (const name of [...SIZES, ...FLEX]) {
    given(name, (value) => node[`set${name[0].toUpperCase()}${name.slice(1)}`](value));
  }
  for (const [name, [setter, prefix]] of Object.entries(CHOICES)) {
    given(name, (value) => node[setter](Yoga[`${prefix}_${value.toUpperCase().replace('-', '_')}`]));
  }
  for (const [side, name] of Object.entries(EDGES)) {
    const edge = Yoga[`EDGE_${name}`];
    given(`margin${side}`, (value) => node.setMargin(edge, value));
    given(`padding${side}`, (value) => node.setPadding(edge, value));
    given(`border${side}Width`, (value) => node.setBorder(edge, value));
    given(side.toLowerCase() || 'inset', (value) => node.setPosition(edge, value));
  }
  given('aspectRatio', (value) => node.setAspectRatio(processAspectRatio(value)));
  given('gap', (value) => node.setGap(Yoga.GUTTER_ALL, value));
  given('rowGap', (value) => node.setGap(Yoga.GUTTER_ROW, value));
  given('columnGap', (value) => node.setGap(Yoga.GUTTER_COLUMN, value));
}

const textOf = (element) => (typeof element === 'string' ? element : (element.children ?? []).map(textOf).join(''));

function linesOf(text, letters) {
  const line = new RegExp(`[^\\n]{1,${letters}}(?= |$)|[^\\n ]{1,${letters}}`, 'gm');
  return text.match(line)?.map((words) => words.trim()) ?? [];
}

/** Text that has to wrap takes the whole width, on both platforms. */
function measureText({ text, letterWidth, lineHeight, props }, room, mode) {
  const unbroken = Math.max(...text.split('\n').map((line) => line.length)) * letterWidth;
  const width = mode === Yoga.MEASURE_MODE_UNDEFINED ? unbroken : Math.min(unbroken, room);
  const lines = linesOf(text, Math.max(1, Math.floor((width + 1) / letterWidth))).length;
  return { width, height: Math.min(Math.max(1, lines), props.numberOfLines || Infinity) * lineHeight };
}

/** Jest's scroll view leaves out the styles that the real one gives itself and its content. */
function withScrollStyles({ props, children }) {
  const flexDirection = props.horizontal ? 'row' : 'column';
  const content = { ...children.at(-1), props: { style: [{ flexDirection }, props.contentContainerStyle] } };
  return [[{ flexGrow: 1, flexShrink: 1, flexDirection, overflow: 'scroll' }, props.style], [content]];
}

function partsOf(element) {
  const { type, props, children } = element;
  if (type === 'RCTScrollView') return withScrollStyles(element);
  if (type === 'Text' || type.startsWith('RNSVG')) return [props.style, []];
  if (type === 'ActivityIndicator') return [{ width: 20, height: 20 }, []];
  if (type === 'Modal') return [{}, children];
  return [props.style, children ?? []];
}

function build(element, parent, boxes, modals) {
  const [styles, children] = partsOf(element);
  const { type, props } = element;
  const box = {
    type,
    props,
    parent,
    children: [],
    style: StyleSheet.flatten(styles) ?? {},
    node: Yoga.Node.create(config),
  };
  boxes.push(box);
  parent?.children.push(box);
  applyStyle(box.node, box.style);
  if (type === 'Text' || type === 'TextInput') {
    box.text = type === 'Text' ? textOf(element) : (props.value ?? '');
    const scale = props.allowFontScaling === false ? 1 : PixelRatio.getFontScale();
    const { fontSize = 14, lineHeight = fontSize * LINE_HEIGHT } = box.style;
    Object.assign(box, { letterWidth: fontSize * scale * LETTER_WIDTH, lineHeight: lineHeight * scale });
    box.node.setMeasureFunc((room, mode) => measureText(box, room, mode));
    return box.node;
  }
  for (const child of children) {
    if (typeof child === 'string') throw new Error(`The text "${child}" is outside a Text`);
    if (child.type === 'Modal') modals.push(child);
    else if (!(child.type === 'RNSScreen' && child.props['aria-hidden'])) {
      box.node.insertChild(build(child, box, boxes, modals), box.node.getChildCount());
    }
  }
  return box.node;
}

/** The boxes of the screen in front, then those of each dialog over it. `x` and `y` count from the window's corner. */
function layOut(tree, { width, height }) {
  const roots = [{ type: 'Modal', props: {}, children: [tree].flat() }];
  const layers = [];
  for (const root of roots) {
    const boxes = [];
    const node = build(root, undefined, boxes, roots);
    node.calculateLayout(width, height);
    for (const box of boxes) {
      const { left, top, ...size } = box.node.getComputedLayout();
      box.layout = { x: left, y: top, width: size.width, height: size.height };
      Object.assign(box, box.layout, { x: (box.parent?.x ?? 0) + left, y: (box.parent?.y ?? 0) + top });
    }
    node.freeRecursive();
    layers.push(boxes);
  }
  return layers;
}

module.exports = { loadLayout, layOut };
