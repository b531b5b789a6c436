<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <link rel="icon" href="data:," />
  <title>Inlay</title>
  <style>
    html,
    body,
    #root {
      height: 100%;
      margin: 0;
      overflow: hidden;
      background: #000;
    }
    #root {
      display: flex;
    }
    * {
      scrollbar-width: none;
    }
    input,
    textarea {
      caret-color: #2ed373;
      outline: none;
    }
  </style>
  <div id="root"></div>
  <script type="module" src="./startApp.ts"></script>
</html>
