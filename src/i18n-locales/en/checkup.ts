export default {
  label: 'Check my capsules',
  hint: 'Looks for damage, and opens nothing',
  checking: 'Checking your capsules',
  sound: 'Nothing is damaged',
  allRead: 'Everything decrypts exactly as you sealed it. Nothing was opened.',
  nothingStored: 'You have not sealed anything yet.',
  counts: {
    capsules_one: '{{count, number}} capsule',
    capsules_other: '{{count, number}} capsules',
    projects_one: '{{count, number}} Time Traveler project',
    projects_other: '{{count, number}} Time Traveler projects',
    predictions_one: '{{count, number}} prediction',
    predictions_other: '{{count, number}} predictions',
    files_one: '{{count, number}} photo, video or voice note',
    files_other: '{{count, number}} photos, videos and voice notes'
  },
  damaged_one: '{{count, number}} item is damaged',
  damaged_other: '{{count, number}} items are damaged',
  repair:
    'Everything else is intact, and nothing was opened. To repair the damage, restore a backup and choose Merge.',
  repairDraft:
    'Everything that you sealed is intact. Open your draft in Create to replace what is damaged.',
  showMore: 'Show more',
  draft: 'Your draft'
};
