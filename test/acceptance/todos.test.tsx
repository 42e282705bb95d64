import { router, type Href } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { shiftDate } from '@/lib/domain/dates';
import type { Todo } from '@/lib/domain/todo-schema';
import { buildData, buildTodo } from '@dev/builders';
import { createFakeServices, type FakeServices } from '@dev/fakes';
import {
  advanceTime,
  launchApp,
  press,
  returnToAppAt,
  runAccessibilityAction,
  TODAY,
  typeText,
} from '@test/launch-app';
import { readStoredData } from '@test/stored-data';

const YESTERDAY = '2026-03-09';
const TOMORROW = '2026-03-11';

function launchTodos(todos: Todo[] = [], path = '/todos') {
  return launchApp({ path, data: buildData({ todos }) });
}

async function readStoredTodos(services: FakeServices): Promise<Todo[]> {
  const data = await readStoredData(services.storage);
  return Object.values(data?.todos ?? {}).flatMap((monthTodos) => Object.values(monthTodos));
}

async function openLink(href: Href) {
  act(() => router.navigate(href));
  await advanceTime(0);
}

function listCheckboxLabels(): string[] {
  return screen.queryAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}

describe('the list', () => {
  test('a search for MILK shows only Buy milk', async () => {
    await launchTodos([
      buildTodo({ title: 'Buy milk', date: TODAY }),
      buildTodo({ title: 'Call bank', date: '2026-03-17' }),
      buildTodo({ title: 'Send the invoice', date: TODAY }),
    ]);

    await typeText('Search titles and notes', 'MILK');

    expect(listCheckboxLabels()).toEqual(['Buy milk']);
  });

  test('an undone todo of yesterday appears under Overdue', async () => {
    await launchTodos([buildTodo({ title: 'Renew passport', date: YESTERDAY })]);

    expect(screen.getByText('Overdue')).toBeOnTheScreen();
    expect(screen.getByLabelText('Edit Renew passport, Yesterday')).toBeOnTheScreen();
  });

  test('a day without todos says Nothing planned', async () => {
    await launchTodos([buildTodo({ date: TODAY })]);

    await press('Wednesday, March 11');

    expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
  });

  test('1,000 expanded overdue todos mount only a window of rows', async () => {
    await launchTodos(
      Array.from({ length: 1000 }, (_, index) => buildTodo({ date: shiftDate(YESTERDAY, -index) })),
    );

    await press('Show 997 older');

    expect(listCheckboxLabels().length).toBeLessThan(100);
  });

  test('a screen reader can reorder todos', async () => {
    await launchTodos(
      ['A', 'B'].map((title, sortIndex) => buildTodo({ title, date: TODAY, sortIndex })),
    );

    await runAccessibilityAction('Edit A', 'Move down');

    expect(listCheckboxLabels()).toEqual(['B', 'A']);
  });
});

describe('the section on Today', () => {
  test('a very full day is shown 15 todos at a time', async () => {
    const titles = Array.from({ length: 100 }, (_, index) => `Todo ${index}`);
    await launchTodos(
      titles.map((title) => buildTodo({ title, date: TODAY })),
      '/',
    );

    await press('Show 15 more');

    expect(screen.getAllByLabelText(/^Edit Todo/)).toHaveLength(30);
  });

  test('the overdue link opens Todos', async () => {
    await launchTodos([buildTodo({ date: YESTERDAY })], '/');

    await press('1 overdue todo');

    expect(screen.getByText('Move all to today')).toBeOnTheScreen();
  });
});

describe('quick entry', () => {
  async function submitTitle(title: string) {
    await typeText('Quick entry', title);
    fireEvent(screen.getByLabelText('Quick entry'), 'submitEditing');
    await advanceTime(0);
  }

  test('the chips set the date and the time', async () => {
    const services = await launchTodos();
    fireEvent(screen.getByLabelText('Quick entry'), 'focus');

    await press('Tomorrow');
    await press('Time');
    await press('Done');
    await submitTitle(' Buy milk ');

    expect(await readStoredTodos(services)).toMatchObject([
      { title: 'Buy milk', date: TOMORROW, time: '09:00' },
    ]);
  });

  test('a title of 121 characters is refused with the limit', async () => {
    const services = await launchTodos();

    await submitTitle('a'.repeat(121));

    expect(screen.getByText('Use 120 characters or fewer.')).toBeOnTheScreen();
    expect(await readStoredTodos(services)).toEqual([]);
  });

  test('a failed save returns the title to the field', async () => {
    const services = await launchTodos();
    jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('Disk full.'));

    await submitTitle('Buy milk');

    expect(screen.getByLabelText('Quick entry')).toHaveProp('defaultValue', 'Buy milk');
  });

  test('the add link focuses the field each time it is opened', async () => {
    const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();
    await launchTodos([], '/todos?add=1');

    await openLink('/todos?add=1');

    expect(focus).toHaveBeenCalledTimes(2);
  });

  test('hiding the keyboard releases the focus of the field', async () => {
    await launchTodos();
    const blur = jest.spyOn(TextInput.prototype, 'blur').mockClear();

    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

    expect(blur).toHaveBeenCalled();
  });

  test('the add link leaves a search', async () => {
    await launchTodos([], '/');
    await openLink('/todos?add=1');
    await typeText('Search titles and notes', 'milk');
    expect(screen.queryByLabelText('Quick entry')).toBeNull();

    await openLink('/todos?add=1');

    expect(screen.getByLabelText('Quick entry')).toBeVisible();
  });
});

describe('the editor', () => {
  test('a new todo is stored with its note and its ticked checklist', async () => {
    const services = await launchTodos([], `/todo-editor?date=${TOMORROW}`);

    await typeText('Title', 'Renew passport');
    await typeText('Note', 'Bring the old one');
    await press('Add an item');
    fireEvent.changeText(screen.getAllByLabelText('Checklist item 1')[0], 'Photo');
    await press('Photo');
    await press('Save');

    expect(await readStoredTodos(services)).toMatchObject([
      { date: TOMORROW, note: 'Bring the old one', checklist: [{ text: 'Photo', done: true }] },
    ]);
  });

  test('an empty title is refused beside the field', async () => {
    await launchTodos([], '/todo-editor');

    await press('Save');

    expect(screen.getByText('This can’t be empty.')).toBeOnTheScreen();
  });

  test('a reminder time in the past is reported and the todo still saves', async () => {
    const services = await launchTodos([], '/todo-editor');
    await typeText('Title', 'Buy milk');

    await press('Reminder');
    expect(screen.getByText(/This time has already passed/)).toBeOnTheScreen();
    await press('Save');

    expect(await readStoredTodos(services)).toMatchObject([{ reminderEnabled: true }]);
  });

  test('a deletion returns to the list, where it can be undone', async () => {
    await launchTodos([buildTodo({ title: 'Buy milk', date: TODAY })]);
    await press('Edit Buy milk');
    await press('Delete todo');

    await press('Undo');

    expect(listCheckboxLabels()).toEqual(['Buy milk']);
  });

  test('a link with an invalid date opens on today', async () => {
    await launchTodos([], '/todo-editor?date=2026-02-30');

    expect(screen.getByLabelText('Date, Today')).toBeOnTheScreen();
  });

  test.each(['deleted', 'constructor'])('a link to the id %s finds no todo', async (id) => {
    await launchTodos([buildTodo({ date: TODAY })], `/todo-editor?id=${id}`);

    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  });
});

describe('calendar import', () => {
  type CalendarState = FakeServices['calendar']['state'];

  /** The calendar holds one event, Dentist, tomorrow. */
  function launchImport(state: Partial<CalendarState> = {}) {
    const services = createFakeServices();
    const event = { source: 'calendar', sourceId: 'event', title: 'Dentist', date: TOMORROW };
    Object.assign(services.calendar.state, { entries: [event] }, state);
    return launchApp({ services, path: '/calendar-import' });
  }

  test('an event that is imported twice is one todo with the calendar source', async () => {
    const services = await launchImport();
    await press('Import 1 todo');
    await press('Back');
    await openLink('/calendar-import');

    await press('Import');

    expect(screen.getByLabelText('Dentist')).toBeDisabled();
    expect(await readStoredTodos(services)).toMatchObject([{ date: TOMORROW, source: 'calendar' }]);
  });

  test('nothing can be imported when nothing is selected', async () => {
    await launchImport();

    await press('Dentist');

    expect(screen.getByLabelText('Import')).toBeDisabled();
  });

  test('denied access offers to open the settings', async () => {
    const services = await launchImport({
      permissions: { calendar: 'denied', reminders: 'denied' },
    });

    await press('Open settings');

    expect(services.device.calls.openSettingsCount).toBe(1);
  });

  test('access that was granted in the settings lists the events on return', async () => {
    const services = await launchImport({
      permissions: { calendar: 'denied', reminders: 'denied' },
    });

    services.calendar.state.permissions.calendar = 'granted';
    await returnToAppAt(`${TODAY}T10:01:00Z`);

    expect(listCheckboxLabels()).toEqual(['Dentist']);
  });

  test('with Reminders denied, events are listed and only Reminders is explained', async () => {
    await launchImport({ permissions: { calendar: 'granted', reminders: 'denied' } });

    expect(listCheckboxLabels()).toEqual(['Dentist']);
    expect(screen.getByText(/access is off/)).toHaveTextContent(/^Reminders/);
  });

  test('a range that ends before the event has nothing to import', async () => {
    await launchImport();

    await press(/^To, /);
    await press('Tuesday, March 10');
    await press('Done');

    expect(screen.getByText('Nothing to import')).toBeOnTheScreen();
  });

  test('a failed read can be tried again', async () => {
    const services = await launchImport({ isFailing: true });

    services.calendar.state.isFailing = false;
    await press('Try again');

    expect(listCheckboxLabels()).toEqual(['Dentist']);
  });
});
