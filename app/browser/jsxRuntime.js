// Metro puts this in place of NativeWind's runtime in the browser, where a class name only has to reach the DOM.
// NativeWind's loads all of react-native-web and wraps every primitive in a further component.
import { createElement as plainElement } from 'react';
import { FlatList, KeyboardAvoidingView, Pressable, ScrollView, Text, TextInput, View } from 'react-native';
import { jsx as plainJsx, jsxs as plainJsxs } from 'react/jsx-runtime';

const PRIMITIVES = new Set([FlatList, KeyboardAvoidingView, Pressable, ScrollView, Text, TextInput, View]);

const styles = new Map();

/** react-native-web passes the values of a `$$css` style on as class names, and caches by the object's identity. */
function withClasses(style, classes) {
  if (!styles.has(classes)) styles.set(classes, { $$css: true, [classes]: classes });
  return style ? [style, styles.get(classes)] : styles.get(classes);
}

function styled(type, props) {
  if (!(props?.className || props?.contentContainerClassName) || !PRIMITIVES.has(type)) return props;
  const { className, contentContainerClassName, ...rest } = props;
  if (className) rest.style = withClasses(rest.style, className);
  if (contentContainerClassName)
    rest.contentContainerStyle = withClasses(rest.contentContainerStyle, contentContainerClassName);
  return rest;
}

export { Fragment } from 'react';
export const jsx = (type, props, key) => plainJsx(type, styled(type, props), key);
export const jsxs = (type, props, key) => plainJsxs(type, styled(type, props), key);
export const createElement = (type, props, ...children) => plainElement(type, styled(type, props), ...children);
export const createInteropElement = createElement;
export const jsxDEV = (type, props, key, hasFixedChildren) => (hasFixedChildren ? jsxs : jsx)(type, props, key);
