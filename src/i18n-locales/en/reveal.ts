export default {
  title: 'Your capsule'
};
