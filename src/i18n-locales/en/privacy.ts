export default {
  title: 'About privacy'
};
