const MAX_PHONE_WIDTH = 500;

const root = document.getElementById('root') as HTMLElement;

/** An iframe keeps modals and window dimensions inside the phone. */
function showPhoneFrame(): void {
  // Browsers refuse to load a page's own URL in its iframe.
  const url = new URL(location.href);
  url.searchParams.set('framed', '');
  const iframe = document.createElement('iframe');
  iframe.title = 'Sayback';
  iframe.src = url.href;
  document.body.className = 'desktop';
  root.append(iframe);
}

function showNotice(text: string): void {
  const notice = document.createElement('p');
  notice.className = 'notice';
  notice.textContent = text;
  root.replaceChildren(notice);
}

async function showApp(): Promise<void> {
  document.body.className = 'phone-screen';
  showNotice('Preparing the preview…');
  try {
    const { renderApp } = await import('./renderApp');
    const scenarioName = new URLSearchParams(location.search).get('scenario');
    await renderApp(root, scenarioName ?? 'default');
  } catch (error) {
    showNotice(String(error));
    throw error;
  }
}

if (window.innerWidth > MAX_PHONE_WIDTH) {
  showPhoneFrame();
} else {
  showApp();
}
