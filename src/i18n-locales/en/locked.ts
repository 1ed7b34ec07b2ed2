export default {
  title: 'Sealed capsule'
};
