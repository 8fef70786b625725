import { act } from '@testing-library/react-native';
import { Component } from 'react';
import { View } from 'react-native';

// Playwright needs Node's own module loader, which Jest replaces.
const load = process.getBuiltinModule('module').createRequire(__filename);
const { chromium } = load('@playwright/test');
const { launchOptions } = load('tsx/cjs/api').require('../support/browser.ts', __filename);

let browser;

/** `current` is the page of the web view that is on screen, once it has loaded. */
export const webViews = { current: undefined };

export async function closeWebViews() {
  await (await browser)?.close();
}

/** react-native-webview, with Chromium showing the page. Like the real one, it hears nothing once unmounted. */
export class WebView extends Component {
  gone = false;

  async componentDidMount() {
    const { source, injectedJavaScriptBeforeContentLoaded, injectedJavaScript } = this.props;
    browser ??= chromium.launch(launchOptions);
    const page = (this.page = await (await browser).newPage({ viewport: { width: 350, height: 400 } }));
    await page.exposeFunction(
      'toPhone',
      (data) => void (this.gone || this.props.onMessage({ nativeEvent: { data } })),
    );
    await page.evaluate(
      `window.ReactNativeWebView = { postMessage: toPhone }; ${injectedJavaScriptBeforeContentLoaded}`,
    );
    await page.setContent(source.html);
    await page.evaluate(injectedJavaScript);
    act(() => this.props.onLoad({}));
    if (!this.gone) webViews.current = page;
  }

  componentWillUnmount() {
    this.gone = true;
    webViews.current = undefined;
  }

  injectJavaScript(script) {
    this.page?.evaluate(script).catch((error) => this.gone || console.error(error));
  }

  postMessage(data) {
    this.injectJavaScript(`dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`);
  }

  render() {
    return <View testID="web-view" />;
  }
}
