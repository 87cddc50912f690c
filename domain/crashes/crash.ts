export interface CrashFrame {
  filename?: string;
  function?: string;
  lineno?: number;
  colno?: number;
}

export interface Crash {
  type: string;
  frames: CrashFrame[];
}

const TYPE_NAME = /^\w{0,60}(Error|Exception)$/;

/** The last part of a script's address. The rest can hold the id of an installation or of an audit. */
const SCRIPT_NAME = /(?:^|[/ ])([\w.-]+\.(?:m?js|bundle|jsbundle))(?:[?#].*)?$/;

/** All that a crash report says of an error: its type, and the places in the app's own code. */
export function anonymousCrash(error: unknown, parseStack: (stack: string) => CrashFrame[]): Crash {
  if (!(error instanceof Error)) return { type: 'Error', frames: [] };
  // A stack starts with the message, whose lines a parser could take for frames.
  const stack = (error.stack ?? '').replace(error.message, '');
  const frames = parseStack(stack).flatMap(({ filename = '', function: name, lineno, colno }) => {
    const script = SCRIPT_NAME.exec(filename)?.[1];
    return script && lineno !== undefined ? [{ filename: script, function: name, lineno, colno }] : [];
  });
  return { type: TYPE_NAME.test(error.name) ? error.name : 'Error', frames };
}
