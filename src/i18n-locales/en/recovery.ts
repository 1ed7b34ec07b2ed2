export default {
  title: 'Amberpost'
};
