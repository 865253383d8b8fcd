export const dollhouse = {
  label: 'Your home: %{stateName}',
  stateNames: {
    1: 'Sparkling',
    2: 'Cozy',
    3: 'Lived in',
    4: 'Well lived in',
    5: 'Gloriously chaotic',
  },
  before: 'Before',
  after: 'After',
  comparisonLabel: 'Before and after',
  comparisonValue: '%{percent}% before',
};
