export default {
  title: 'Dashboard'
};
