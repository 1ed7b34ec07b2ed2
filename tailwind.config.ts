import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'] },
  presets: [nativewind]
} satisfies Config;
