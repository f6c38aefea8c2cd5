<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Nalmark</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        overflow: clip;
      }
      #panel {
        display: none;
      }
      /* A phone colours a switch's thumb the same on and off; react-native-web turns it teal. */
      [style*='rgb(0, 150, 136)'] {
        background-color: white !important;
      }

      /* A phone keeps a covered screen laid out. With no size, the grid would draw every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      @media (min-width: 900px) {
        .with-panel {
          display: flex;
          gap: 40px;
          align-items: center;
          justify-content: center;
          background: #e4e1dc;
        }
        .with-panel #root {
          width: 390px;
          height: min(844px, 100% - 36px);
          border: 8px solid #1c1a17;
          border-radius: 28px;
        }
        .with-panel #panel {
          display: block;
          width: 340px;
          max-height: 96%;
          overflow: auto;
          font: 14px/1.6 sans-serif;
        }
      }
      #conditions label,
      #files a {
        display: flex;
        justify-content: space-between;
        margin: 2px 0;
      }
      #conditions select {
        width: 140px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="panel" data-html2canvas-ignore>
      <h3>Conditions</h3>
      <div id="conditions"></div>
      <h3>What the lens sees</h3>
      <input id="scene" type="file" accept="image/jpeg" aria-label="A JPEG from disk" />
      <button id="built-in">Built-in</button>
      <h3>Files</h3>
      <button id="saved">List saved</button>
      <button id="shared">List last sent</button>
      <button id="samples">Add 60 samples</button>
      <div id="files"></div>
    </aside>
  </body>
</html>
