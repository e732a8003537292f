// The harness measures a list at 900 high and each row at 100, so nine rows are in view.
import { act, fireEvent, screen } from '@testing-library/react-native/pure';
import { router } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { ScrollView, Text } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { List } from '../../../components/ui/List';
import { PATHS } from '../../../constants/routes';
import { useStore } from '../../../hooks/useStore';
import { mondayOf, shiftDay } from '../../../utils/days';
import { createStore } from '../../../utils/store';
import { go, labelled, openTab, see, seeNo, startSynced } from '../harness/app';
import { setAppState } from '../harness/phone';
import { fillRegisters, homework, note, serve, STUDENT, TODAY } from '../harness/register';
import { eventually, pause } from '../harness/waiting';

const ROW_HEIGHT = 100;
const LONGER_THAN_SETTLING_MS = 400;

const listProps = createStore({});
let reports;

function ListPage() {
  return (
    <List
      renderRow={({ key }) => <Text>{key}</Text>}
      onItemsInView={(rows) => reports.push(rows.map(({ key }) => key))}
      {...useStore(listProps)}
    />
  );
}

const keys = (name, count, from = 0) =>
  Array.from({ length: count }, (_, index) => `${name} ${from + index}`);
const rowsOf = (name, count) => keys(name, count).map((key) => ({ key }));
const change = (props) => act(() => listProps.set(props));
const hasInView = (expected) => eventually(() => expect(reports.at(-1)).toEqual(expected));
const topList = () => screen.UNSAFE_getAllByType(ScrollView).at(-1);

const scrollToRow = (index) =>
  fireEvent.scroll(topList(), { nativeEvent: { contentOffset: { x: 0, y: index * ROW_HEIGHT } } });

async function openList(props) {
  listProps.set(props);
  const overrides = { '(student)/list': ListPage };
  await startSynced(STUDENT, getMockContext({ appDir: 'app', overrides }));
  go('/list');
}

beforeEach(() => {
  reports = [];
  return fillRegisters();
});

test('the rows in view follow the scroll, and the rows that change under it', async () => {
  await openList({ rows: rowsOf('Row', 50) });
  await hasInView(keys('Row', 9));
  scrollToRow(20);
  await hasInView(keys('Row', 9, 20));
  change({ rows: rowsOf('Other', 50) });
  await hasInView(keys('Other', 9, 20));
});

test('no row is in view under another page, or while the app is in the background', async () => {
  const hidings = {
    page: [() => go(PATHS.settings), () => act(() => router.back())],
    background: [() => setAppState('background'), () => setAppState('active')],
  };
  await openList({ rows: rowsOf('Row', 3) });
  await hasInView(keys('Row', 3));
  for (const [name, [hide, show]] of Object.entries(hidings)) {
    hide();
    reports = [];
    change({ rows: rowsOf(name, 3) });
    await pause(LONGER_THAN_SETTLING_MS);
    expect(reports).toEqual([]);
    show();
    await hasInView(keys(name, 3));
  }
});

test('a list opens at its starting row, and goes there again when it shows other rows', async () => {
  await openList({ showing: 'this week' });
  await labelled('Loading');
  change({ showing: 'this week', rows: rowsOf('Row', 50), startRow: 30 });
  await hasInView(keys('Row', 9, 30));
  expect(reports.flat()).not.toContain('Row 0');
  expect(screen.queryByLabelText('Loading')).toBeNull();
  change({ showing: 'next week', rows: rowsOf('Next', 50), startRow: 12 });
  await hasInView(keys('Next', 9, 12));
});

test('a row’s layout may arrive after the list has shrunk past it', async () => {
  await openList({ rows: rowsOf('Row', 9) });
  let cell = await see('Row 8');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  change({ rows: rowsOf('Row', 2) });
  await seeNo('Row 8');
  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 120 } } })).not.toThrow();
});

test('a long list reads on, a page at a time, as its end comes near', async () => {
  const dayOfNote = (age) => shiftDay(TODAY, -age);
  const notes = keys('Note', 150).map((text, age) => note(age + 1, { text, date: dayOfNote(age) }));
  await serve('s-1', { notes });
  await startSynced(STUDENT);
  await openTab('Notes');
  await see('Note 0');
  const loaded = () => screen.UNSAFE_getAllByType(List).at(-1).props.rows;
  expect(loaded().length).toBeLessThan(notes.length);
  await eventually(() => {
    scrollToRow(loaded().length - 9);
    expect(screen.queryByText('Note 149')).not.toBeNull();
  });
  await seeNo('Note 0');
});

test('a swipe on the days steps the week, unless the list takes the touch over', async () => {
  function swipe(translationX, state = State.END) {
    const { handlerTag, onGestureHandlerStateChange } = screen.getByTestId('swipe').props;
    const nativeEvent = { handlerTag, oldState: State.ACTIVE, state, translationX };
    act(() => onGestureHandlerStateChange({ nativeEvent }));
  }
  const dueIn = (weeks, text) =>
    homework(text, { text, dueOn: shiftDay(mondayOf(TODAY), weeks * 7) });
  await serve('s-1', { homework: [dueIn(2, 'Later'), dueIn(1, 'Sooner')] });
  await startSynced(STUDENT);
  go(PATHS.agenda('homework', shiftDay(TODAY, 7)));
  await see('Sooner');
  swipe(-120);
  await see('Later');
  swipe(-120, State.CANCELLED);
  swipe(120);
  await see('Sooner');
});
