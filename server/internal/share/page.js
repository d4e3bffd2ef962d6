const refreshIntervalMs = 5000;

async function refreshPage() {
  try {
    const response = await fetch(location.href);
    const latestPage = new DOMParser().parseFromString(await response.text(), 'text/html');
    // An error response has no main element, so this line throws and the content stays.
    const latestContent = latestPage.querySelector('main').innerHTML;
    const main = document.querySelector('main');
    if (main.innerHTML !== latestContent) main.innerHTML = latestContent;
    document.title = latestPage.title;
    document.querySelector('.offline').hidden = true;
  } catch {
    document.querySelector('.offline').hidden = false;
  }
  scheduleRefresh();
}

function scheduleRefresh() {
  if (document.querySelector('.live')) setTimeout(refreshPage, refreshIntervalMs);
}

scheduleRefresh();
