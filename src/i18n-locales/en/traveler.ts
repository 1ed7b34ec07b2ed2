export default {
  title: 'Time Traveler'
};
