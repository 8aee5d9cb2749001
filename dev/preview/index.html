<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Pricelark</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/tailwind.css" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <script>
      async function showBundleError(bundleUrl) {
        const {message} = await (await fetch(bundleUrl)).json();
        document.getElementById('root').innerText = message;
        console.error(message);
      }
    </script>
    <script
      src="/dev/index.bundle?platform=web&dev=true&lazy=false"
      onerror="showBundleError(this.src)"></script>
  </body>
</html>
