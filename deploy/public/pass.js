/* eslint-env browser */

// Hands the link to the app. A browser never sends its fragment to a server.
document.getElementById('open-link').href =
  `doorpin:/${location.pathname}${location.hash}`;
