const {light} = require('./src/theme/colors.json');

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      // ThemeScope sets these variables to the values of the active colour scheme.
      colors: Object.fromEntries(Object.keys(light).map(name => [name, `var(--color-${name})`])),
      borderRadius: {card: '20px', row: '16px', control: '12px'},
    },
  },
};
