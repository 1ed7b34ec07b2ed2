export default {
  title: 'Future Predictions'
};
