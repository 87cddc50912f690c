import { compileStyles } from './nativeStyles';

test.each(['ios', 'android'])(
  'every class has a meaning on %s, and none makes NativeWind remount a view',
  (platform) => {
    // Tailwind also takes plain words of the code, such as "table", for classes.
    const classes = Object.entries(compileStyles(platform).rules).filter(([name]) => /[-:]/.test(name));
    const doubtful = classes.filter(([, rule]) =>
      ['warnings', 'variables', 'animation', 'container'].some((key) => rule[key]),
    );
    expect(classes.map(([name]) => name)).toContain('active:opacity-60');
    expect(doubtful.map(([name]) => name)).toEqual([]);
  },
);
