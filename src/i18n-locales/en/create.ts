export default {
  title: 'Create'
};
