import { compileStyles } from './nativeStyles';

const isUnknown = ({ warnings = [] }) => warnings.some(({ property }) => !/^-(webkit|moz)-/.test(property));
const remounts = ({ variables, animation, container }) => variables || animation || container;

test.each(['ios', 'android'])('every class has a meaning on %s, and none makes NativeWind remount a view', (os) => {
  // Tailwind also takes plain words of the code, such as "table", for classes.
  const classes = Object.entries(compileStyles(os).rules).filter(([name]) => /[-:]/.test(name));
  expect(classes.map(([name]) => name)).toContain('active:opacity-60');
  expect(classes.filter(([, rule]) => isUnknown(rule) || remounts(rule)).map(([name]) => name)).toEqual([]);
});
