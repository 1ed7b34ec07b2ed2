export default {
  title: 'Attachments'
};
