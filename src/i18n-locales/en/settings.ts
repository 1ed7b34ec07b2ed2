export default {
  title: 'Settings'
};
