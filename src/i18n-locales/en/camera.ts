export default {
  title: 'Camera'
};
