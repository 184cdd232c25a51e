export const profile = {
  title: 'Profile',
  language: 'Language',
  appearance: 'Appearance',
  appearances: {
    system: 'Same as phone',
    light: 'Light',
    dark: 'Dark',
  },
};
