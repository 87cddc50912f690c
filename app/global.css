/* Tailwind's base layer is left out: it sets fifty variables on every element, and slows each tap in the browser. */
@tailwind utilities;
