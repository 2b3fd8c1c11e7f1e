import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

async function renderTabs(onRecordPress = jest.fn()) {
  await renderAsync(
    <NavigationContainer>
      <Tabs.Navigator tabBar={(props) => <TabBar {...props} onRecordPress={onRecordPress} />}>
        <Tabs.Screen name="Feed">{() => null}</Tabs.Screen>
        <Tabs.Screen name="Log">{() => null}</Tabs.Screen>
      </Tabs.Navigator>
    </NavigationContainer>,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('pressing a tab selects it', async () => {
  await renderTabs();

  await userEvent.press(screen.getByRole('tab', { name: 'Log' }));

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Log');
});

test('the Record button calls onRecordPress', async () => {
  const onRecordPress = jest.fn();
  await renderTabs(onRecordPress);

  await userEvent.press(screen.getByRole('button', { name: 'Record' }));

  expect(onRecordPress).toHaveBeenCalledTimes(1);
});
