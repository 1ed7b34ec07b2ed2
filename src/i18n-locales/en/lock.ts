export default {
  title: 'Amberpost is locked'
};
