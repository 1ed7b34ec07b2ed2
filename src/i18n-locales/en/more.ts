export default {
  title: 'More'
};
