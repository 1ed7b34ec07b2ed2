export default {
  title: 'Capsules'
};
