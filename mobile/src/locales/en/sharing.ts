export const sharing = {
  share: 'Share',
  result: 'Done in %{minutes}',
  appName: 'Tidytuft',
  failed: 'That picture didn’t get shared. Give it another try.',
};
