/**
 * The native half of a text field, under React Native's own TextInput.js.
 *
 * Android: ReactEditText.kt, ReactTextInputManager.kt and ReactTextInputTextWatcher.kt.
 * iOS: RCTTextInputComponentView.mm.
 */
import { Component, createElement } from 'react';
import { Platform } from 'react-native';

import { phone } from '../phone';
import { measuring, boxOf } from './boxes';
import { emit, nextFrame } from './bridge';
import { click, hasRoomForFocus, nextStop } from './keyboardFocus';
import { refOf, viewOfRef } from './views';

const isAndroid = Platform.OS === 'android';
const attached = [];

// Loaded late, because it imports this file.
const focusState = () =>
  jest.requireActual('react-native/Libraries/Components/TextInput/TextInputState').default;

function moveFocus(next) {
  const earlier = phone.focus;
  if (earlier === next) return;
  phone.focus = next;
  if (earlier instanceof NativeField) emit(earlier, 'onBlur');
  if (next instanceof NativeField) emit(next, 'onFocus');
  // On iOS the keyboard belongs to the first responder. Android's stays until it is told to go.
  if (!isAndroid) phone.keyboardShown = next?.raisesKeyboard ?? false;
}

class NativeField extends Component {
  text = this.props.text ?? '';
  selection = { start: this.text.length, end: this.text.length };
  eventCount = 0;

  get raisesKeyboard() {
    return this.props.showSoftInputOnFocus !== false;
  }

  componentDidMount() {
    this.isAttached = true;
    attached.push(this);
    // iOS's `autoFocus` selects nothing.
    if (this.props.autoFocus) nextFrame(() => this.takeFocus({ selects: isAndroid }));
  }

  componentDidUpdate(earlier) {
    const { text, mostRecentEventCount } = this.props;
    if (text !== earlier.text) nextFrame(() => this.setText(mostRecentEventCount, text));
  }

  componentWillUnmount() {
    this.isAttached = false;
    attached.splice(attached.indexOf(this), 1);
    nextFrame(() => phone.focus === this && moveFocus(null));
  }

  // These two are ReactNativeElement.js.
  focus = () => focusState().focusTextInput(this);
  blur = () => focusState().blurTextInput(this);

  takeFocus({ selects }) {
    if (!this.isAttached || !hasRoomForFocus(viewOfRef(this))) return;
    if (phone.focusFailures > 0) return void (phone.focusFailures -= 1);
    const hadFocus = phone.focus === this;
    moveFocus(this);
    this.widthAtFocus ??= boxOf(viewOfRef(this)).width;
    if (isAndroid && this.raisesKeyboard) phone.keyboardShown = true;
    if (selects && this.props.selectTextOnFocus && !(isAndroid && hadFocus)) {
      this.selection = { start: 0, end: this.text.length };
    }
  }

  dropFocus() {
    if (phone.focus === this) moveFocus(null);
    if (isAndroid) phone.keyboardShown = false;
  }

  /** Text from JavaScript is ignored if a key has been pressed that JavaScript has not heard of. */
  setText(eventCount, text, start = -1, end = -1) {
    if (eventCount < this.eventCount) return;
    if (typeof text === 'string' && text !== this.text) {
      const caret = Math.max(0, text.length - (this.text.length - this.selection.end));
      this.text = text;
      this.selection = { start: caret, end: caret };
    }
    if (start >= 0) this.selection = { start, end };
  }

  /** Android's `selectTextOnFocus` also acts at the first layout of a field that has the focus. */
  selectIfLaidOut() {
    if (!isAndroid || !this.props.selectTextOnFocus || this.hasSelectedOnLayout) return;
    if (boxOf(viewOfRef(this)).width === this.widthAtFocus) return;
    this.hasSelectedOnLayout = true;
    this.selection = { start: 0, end: this.text.length };
  }

  /** Puts text in place of the selection. With no text, it is Backspace. */
  insert(text, { pasted = false } = {}) {
    this.selectIfLaidOut();
    const { end } = this.selection;
    const start = text === '' && this.selection.start === end ? end - 1 : this.selection.start;
    if (start < 0) return;
    const before = this.text;
    this.text = before.slice(0, start) + text + before.slice(end);
    this.selection = { start: start + text.length, end: start + text.length };
    if (isAndroid && this.text === before) return;
    if (!isAndroid && !pasted) emit(this, 'onKeyPress', { key: text || 'Backspace' });
    this.eventCount += 1;
    const { eventCount, selection } = this;
    emit(this, 'onChange', { text: this.text, eventCount, selection });
  }

  pasteOver(text) {
    this.selection = { start: 0, end: this.text.length };
    this.insert(text, { pasted: true });
  }

  render() {
    return createElement('TextInput', this.props);
  }
}

Object.assign(NativeField.prototype, measuring);

function command(name, run) {
  phone.focusCommands.push(name);
  nextFrame(run);
}

const commands = {
  focus: (field) => command('focus', () => field.takeFocus({ selects: true })),
  blur: (field) => command('blur', () => field.dropFocus()),
  setTextAndSelection: (field, ...update) => nextFrame(() => field.setText(...update)),
};

export const textInputModule = { __esModule: true, default: NativeField, Commands: commands };

export const inputNamed = (name) =>
  attached.findLast((field) => field.props.accessibilityLabel === name);

/** The view that has the focus, be it a field or not. */
export function focusedView() {
  if (!phone.focus?.isAttached) return undefined;
  return phone.focus instanceof NativeField ? viewOfRef(phone.focus) : phone.focus;
}

export function dropFocusWithNoRoom() {
  if (!hasRoomForFocus(focusedView())) moveFocus(null);
}

function pressTab() {
  const next = nextStop(focusedView());
  if (next) moveFocus(next.type === 'TextInput' ? refOf(next) : next);
}

/** A key that no field takes is lost. On Android, Enter also presses a button that has the focus. */
function pressStrayKey(key) {
  phone.strayKeys.push(key);
  if (isAndroid && /[\r\n]/.test(key) && focusedView()) click(focusedView());
}

/** A hardware key reaches only the view that has the native focus. */
export function pressKey(key) {
  const field = phone.focus;
  if (key === '\t' && field?.isAttached) pressTab();
  else if (!(field instanceof NativeField && field.isAttached)) pressStrayKey(key);
  else if (key === '\b') field.insert('');
  else if (key !== '\r' && key !== '\n') field.insert(key);
  else {
    emit(field, 'onSubmitEditing', { text: field.text });
    if (isAndroid) phone.keyboardShown = false;
    if (field.props.submitBehavior === 'blurAndSubmit') field.dropFocus();
  }
}

export const loseFocus = () => moveFocus(null);
