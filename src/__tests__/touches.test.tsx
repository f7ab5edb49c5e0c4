import { render, screen } from 'expo-router/testing-library';
import { createElement, createRef } from 'react';
import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  TextInput,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import * as app from '@/testing/app/counter';
import { mount } from '@/testing/app/native/views';
import { phone } from '@/testing/app/phone';

const isAndroid = Platform.OS === 'android';
const FILL = StyleSheet.absoluteFill;

let pressed;

function Key({ name, style, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={name}
      onPress={() => pressed.push(name)}
      style={[{ width: 100, height: 50 }, style]}
      {...props}
    />
  );
}

const Field = ({ name, ...props }) => (
  <TextInput aria-label={name} style={{ height: 50 }} {...props} />
);

const page = (...children) =>
  createElement(View, { style: { flex: 1, paddingTop: 100 } }, ...children);

async function draw(...children) {
  pressed = [];
  jest.useFakeTimers();

  mount(render(page(...children)));
  await app.wait();
}

describe('the hit test', () => {
  const unseen = { opacity: 0 };
  const passing = { pointerEvents: 'box-none' };
  const painted = { backgroundColor: 'red' };

  test.each([
    ['an unseen gesture root', GestureHandlerRootView, { ...unseen, ...passing }, isAndroid],
    ['an unseen view', View, unseen, isAndroid],
    ['a view that lets touches by', View, { ...painted, ...passing }, false],
    ['a view that is flattened away', View, {}, false],
    ['a painted view', View, painted, true],
    ['a painted view that is sent back', View, { ...painted, zIndex: -1 }, false],
    ['a painted view moved aside', View, { ...painted, transform: [{ translateX: 100 }] }, false],
  ])('under %s', async (_, Cover, style, blocks) => {
    await draw(<Key name="A" />, <Cover style={[FILL, style]} />);
    await app.tapAt(50, 125);
    expect(pressed).toEqual(blocks ? [] : ['A']);
  });

  test('a tap by name says what is in the way', async () => {
    await draw(<Key name="A" />, <Key name="B" style={{ marginTop: -40 }} />);
    await expect(app.tap('A')).rejects.toThrow('loses the touch to button "B" (100x50 at 0,110)');
  });

  test.each([
    ['visible', ['A']],
    ['hidden', []],
  ])('outside a parent whose overflow is %s', async (overflow, expected) => {
    await draw(
      <View style={{ height: 10, opacity: 0.9, overflow }}>
        <Key name="A" />
      </View>,
    );
    await app.tapAt(50, 125);
    expect(pressed).toEqual(expected);
  });

  test('hitSlop widens a control, and a Modal shuts out what is under it', async () => {
    await draw(
      <Key name="A" />,
      <Modal>
        <Key name="B" hitSlop={10} />
      </Modal>,
    );
    await app.tapAt(50, 125);
    await app.tapAt(105, 55);
    expect(pressed).toEqual(['B']);
  });

  test('a control below the screen is reached only if it scrolls', async () => {
    const low = (name) => <Key name={name} style={{ marginTop: 2000 }} />;
    await draw(<ScrollView>{low('A')}</ScrollView>, <View style={FILL}>{low('B')}</View>);
    await app.tap('A');
    await expect(app.tap('B')).rejects.toThrow('is off the screen');
    expect(pressed).toEqual(['A']);
  });
});

describe('a finger', () => {
  test.each([
    ['lifts', () => {}, ['A']],
    ['slides off first', (finger) => finger.slideTo(300, 500), []],
  ])('that %s', async (_, meanwhile, expected) => {
    await draw(<Key name="A" />);
    const finger = await app.touch(app.button('A'));
    meanwhile(finger);
    finger.lift();
    await app.wait();
    expect(pressed).toEqual(expected);
  });

  test('that is cancelled presses nothing, and leaves the next tap whole', async () => {
    const onTouchCancel = jest.fn();
    await draw(<Key name="A" onTouchCancel={onTouchCancel} />, <Key name="B" />);
    app.touchAt(30, 110).cancel();
    await app.tap('B');
    expect(pressed).toEqual(['B']);
    const place = { pageX: 30, pageY: 110, locationX: 30, locationY: 10, touches: [] };
    expect(onTouchCancel.mock.calls).toMatchObject([[{ nativeEvent: place }]]);
  });

  test('that lands second goes to the first one’s view on Android', async () => {
    const landed = [];
    await draw(
      ...['A', 'B'].map((n) => <Key key={n} name={n} onTouchStart={() => landed.push(n)} />),
    );
    app.touchAt(50, 125);
    await app.tapAt(50, 175);
    expect(landed).toEqual(isAndroid ? ['A', 'A'] : ['A', 'B']);
  });

  test.each([
    ['never', 'A', [[], false]],
    ['handled', 'A', [['A'], true]],
    ['handled', 'nothing', [[], false]],
    ['always', 'nothing', [[], true]],
  ])('with keyboardShouldPersistTaps %s, on %s', async (persists, target, expected) => {
    await draw(
      <ScrollView keyboardShouldPersistTaps={persists}>
        <Key name="A" />
        <Field name="Name" />
      </ScrollView>,
    );
    await app.focusOn('Name');
    await app.tapAt(target === 'A' ? 50 : 300, 125);
    expect([pressed, phone.keyboardShown]).toEqual(expected);
  });
});

test('Tab goes to the next control, where Enter presses it on Android', async () => {
  await draw(<Field name="Name" />, <Key name="A" disabled />, <Key name="B" />);
  await app.focusOn('Name');
  await app.play(['keys ⇥⏎']);
  expect([app.focused(), pressed]).toEqual(['B', isAndroid ? ['B'] : []]);
});

test('on Android a field whose parent has no area loses the focus, and cannot take it', async () => {
  const ref = createRef();
  const boxed = (height) => (
    <View collapsable={false} style={{ height }}>
      <Field name="Name" ref={ref} />
    </View>
  );
  await draw(boxed(50));
  await app.focusOn('Name');
  screen.rerender(page(boxed(0)));
  await app.wait();
  const afterShrinking = app.focused();
  ref.current.focus();
  await app.wait();
  const expected = isAndroid ? undefined : 'Name';
  expect([afterShrinking, app.focused()]).toEqual([expected, expected]);
});

describe('layout', () => {
  test('onLayout and measure give the box, and follow the screen', async () => {
    const [ref, onLayout, tell] = [createRef(), jest.fn(), jest.fn()];
    const style = { width: '50%', aspectRatio: 2, marginStart: 'auto' };
    await draw(
      <View>
        <View ref={ref} onLayout={onLayout} style={style} />
      </View>,
    );
    await app.setScreen({ width: 360, height: 640 });
    ref.current.measure(tell);
    expect(tell).toHaveBeenCalledWith(180, 0, 180, 90, 180, 100);
    expect(onLayout.mock.calls.map(([event]) => event.nativeEvent.layout.x)).toEqual([195, 180]);
  });

  test.each([
    ['wraps at words', 1, {}, 40],
    ['grows, and then breaks inside words', 2, {}, 160],
    ['stops growing at its limit', 2, { maxFontSizeMultiplier: 1 }, 40],
    ['keeps to its lines', 2, { numberOfLines: 1 }, 40],
  ])('text %s', async (_, fontScale, props, height) => {
    await app.setScreen({ fontScale });
    await draw(
      <Text style={{ width: 80, fontSize: 16, lineHeight: 20 }} {...props}>
        123456 <Text>123456</Text>
      </Text>,
    );
    expect(app.boxOf(screen.getByText('123456 123456')).height).toBe(height);
  });

  test('a style that is not known is refused', async () => {
    await expect(draw(<View style={{ direction: 'rtl' }} />)).rejects.toThrow('"direction"');
  });

  test('each kind of fault is listed, and nothing else', async () => {
    await draw(
      <Key name="Covered" />,
      <Key name="Over" style={{ position: 'absolute', top: 100, left: 90 }} />,
      <Key name="Small" style={{ height: 40 }} />,
      <Key name="Out" style={{ marginLeft: 300 }} />,
      <Key name="Hidden" aria-hidden style={{ height: 10 }} />,
      <View style={{ flexDirection: 'row', width: 200 }}>
        <Key name="Sound" />
        <Text>A text that cannot shrink</Text>
      </View>,
      <ScrollView>
        <Key name="Far" style={{ marginVertical: 2000 }} />
      </ScrollView>,
      <Text style={{ width: 40 }}>Squeezed</Text>,
      <Key name="Low" />,
    );
    expect(app.layoutFaults().map((fault) => fault.replace(/ \(.*?\)/g, ''))).toEqual([
      'button "Covered" loses the touch to button "Over"',
      'button "Small" is under 44 points',
      'button "Out" is off the screen',
      'button "Low" is under a system bar',
      'Text "A text that cannot shrink" overflows View',
      'Text "Squeezed" is so narrow that a word breaks',
    ]);
  });
});
