const USUAL_REM = 16;

/** Read once, since asking for a style makes the browser work all of them out. */
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM;

export const textScale = (): number => scale;
