export default {
  title: 'Backup and Restore'
};
