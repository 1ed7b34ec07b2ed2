export default {
  capsule: 'A capsule is ready to open.',
  prediction: 'A prediction is ready to judge.',
  project: 'It’s time to take an after photo.',
  daily: 'Take a moment to reflect on today.'
};
