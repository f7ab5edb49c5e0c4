import { Component, createElement } from 'react';

import { phone } from './phone';

const mounted = [];

/** The field that JavaScript takes to be focused, rightly or not. */
let believedFocused = null;

const event = (nativeEvent = {}) => ({
  nativeEvent,
  timeStamp: performance.now(),
  preventDefault() {},
});

/** The native side tells JavaScript afterwards, as it does on a phone. */
function moveFocus(next) {
  const earlier = phone.focus;
  if (earlier === next) return;
  phone.focus = next;
  setTimeout(() => {
    if (believedFocused === earlier) believedFocused = null;
    earlier?.props?.onBlur?.(event());
    if (next?.props) believedFocused = next;
    next?.props?.onFocus?.(event());
  });
}

/** A text input with a text and a focus of its own on the native side. */
export class TextInput extends Component {
  text = this.props.value ?? '';
  selected = false;

  componentDidMount() {
    mounted.push(this);
    if (this.props.autoFocus && phone.focusFailures === 0) moveFocus(this);
  }

  componentDidUpdate() {
    if (!phone.keyInFlight) this.text = this.props.value ?? this.text;
  }

  componentWillUnmount() {
    mounted.splice(mounted.indexOf(this), 1);
    if (phone.focus === this) phone.focus = null;
  }

  focus() {
    if (believedFocused === this) return;
    believedFocused = this;
    phone.focusRequests += 1;
    if (phone.focusFailures > 0) return void (phone.focusFailures -= 1);
    this.touch();
  }

  blur() {
    if (believedFocused !== this) return;
    believedFocused = null;
    if (phone.focus === this) moveFocus(null);
  }

  /** As on iOS, `autoFocus` selects nothing. */
  touch() {
    this.selected = Boolean(this.props.selectTextOnFocus);
    moveFocus(this);
  }

  edit(change) {
    this.text = change(this.selected ? '' : this.text);
    this.selected = false;
    this.props.onChange?.(event({ text: this.text }));
    this.props.onChangeText?.(this.text);
    this.forceUpdate();
  }

  render() {
    return createElement('TextInput', this.props);
  }
}

export const inputNamed = (name) => mounted.findLast((input) => input.props['aria-label'] === name);

/** A hardware key reaches only the field that has the native focus. Elsewhere, Enter presses a button. */
export function pressKey(key) {
  const input = phone.focus;
  if (!input?.props) return void phone.strayKeys.push(key);
  if (key === '\r' || key === '\n')
    return input.props.onSubmitEditing?.(event({ text: input.text }));
  if (key === '\b') return input.text && input.edit((text) => text.slice(0, -1));
  if (key !== '\t') return input.edit((text) => text + key);
  const next = mounted[mounted.indexOf(input) + 1];
  moveFocus(next?.props['aria-hidden'] ? next : 'button');
}

export const loseFocus = () => moveFocus(null);
