export const starterPlans = {
  title: 'Starter plans',
  subtitle: 'Ready-made and always free, even offline',
  label: 'Starter plan',
  inlineLabel: 'starter plan',
  savedLabel: 'in your plans',
  browse: 'All starter plans',
  roomLabel: 'Room',
  anyRoom: 'For any room',
  noRooms: 'Pick a room and I’ll show you its starter plans.',
};
