import { render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { IncognitoWebView } from './IncognitoWebView';

jest.mock('react-native-webview', () => ({ WebView: () => null }));

function getWebViewProps() {
  render(
    <IncognitoWebView
      url="https://example.com"
      onLoad={jest.fn()}
      onError={jest.fn()}
    />,
  );
  return screen.UNSAFE_getByType(WebView).props;
}

test('keeps no cookies and denies the microphone', () => {
  expect(getWebViewProps()).toMatchObject({
    incognito: true,
    thirdPartyCookiesEnabled: false,
    mediaCapturePermissionGrantType: 'deny',
  });
});

test.each([
  ['https://example.com/video', true],
  ['about:blank', true],
  ['http://example.com', false],
  ['intent://open', false],
  ['file:///data/take.m4a', false],
])('a request for %s is allowed: %s', (url, isAllowed) => {
  expect(getWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(
    isAllowed,
  );
});
