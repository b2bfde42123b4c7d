import { render } from '@testing-library/react-native';
import { DataCard } from '../../../src/presentation/components/organisms/Card/DataCard';
import '../../support/englishFormatter';

jest.mock('../../../src/presentation/components/molecules/Card/QueryFailure', () => ({
  QueryFailure: () => null,
}));

test('a card builds no explanation or table before it is opened', () => {
  const builders = { getFigure: jest.fn(), getTable: jest.fn() };

  const { getByLabelText } = render(
    <DataCard
      id="gas"
      title="Gas"
      queries={[]}
      getResult={() => 1}
      getFooter={() => ''}
      emptyMessage=""
      skeletonHeight={0}
      {...builders}
    >
      {() => null}
    </DataCard>,
  );

  expect(getByLabelText('Explain Gas')).toBeVisible();
  expect(builders.getFigure).not.toHaveBeenCalled();
  expect(builders.getTable).not.toHaveBeenCalled();
});
