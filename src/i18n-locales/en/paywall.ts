export default {
  title: 'Premium'
};
