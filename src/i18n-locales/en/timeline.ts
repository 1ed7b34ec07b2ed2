export default {
  title: 'Timeline'
};
