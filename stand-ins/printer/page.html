<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Stand-in printers</title>
  <style>
    body {
      margin: 24px;
      font:
        16px system-ui,
        sans-serif;
      background: #1f2937;
      color: #f3f4f6;
    }
    main {
      display: flex;
      flex-wrap: wrap;
      gap: 24px;
      align-items: start;
    }
    section {
      width: 288px;
    }
    h2 {
      margin: 8px 0 4px;
    }
    p {
      margin: 4px 0 8px;
      color: #d1d5db;
    }
    section p {
      font-size: 13px;
    }
    select {
      width: 100%;
      min-height: 44px;
      font: inherit;
    }
    img {
      display: block;
      box-sizing: border-box;
      max-width: 100%;
      margin-top: 12px;
      padding: 12px;
      background: #fff;
    }
    .paper:empty::after {
      content: 'Nothing printed yet.';
      display: block;
      margin-top: 12px;
    }
  </style>
  <h1>Stand-in printers</h1>
  <p id="note"></p>
  <main></main>
  <template>
    <section>
      <h2></h2>
      <p></p>
      <select aria-label="How this printer behaves"></select>
      <div class="paper"></div>
    </section>
  </template>
  <script type="module">
    const MODE_NAMES = {
      ready: 'Ready',
      offline: 'Offline',
      paperOut: 'Out of paper',
      coverOpen: 'Cover open',
      silent: 'Silent: prints, never answers',
      slow: 'Slow',
      dropping: 'Drops the connection',
      runningOut: 'Runs out during the next page',
    };
    const main = document.querySelector('main');

    function addSection(printer, index, modes) {
      main.append(document.querySelector('template').content.cloneNode(true));
      const section = main.children[index];
      section.querySelector('h2').textContent = printer.name;
      const select = section.querySelector('select');
      select.append(...modes.map((mode) => new Option(MODE_NAMES[mode], mode, false, mode === printer.mode)));
      select.onchange = () =>
        fetch(`printers/${index}`, {
          method: 'PUT',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify({ mode: select.value }),
        });
      return section;
    }

    async function refresh() {
      const { data, modes, note } = await (await fetch('printers')).json();
      document.querySelector('#note').textContent = note;
      data.forEach((printer, index) => {
        const section = main.children[index] ?? addSection(printer, index, modes);
        section.querySelector('p').textContent =
          `${printer.address} · drawer ${printer.drawerKicks} · buzzer ${printer.buzzes}`;
        const paper = section.querySelector('.paper');
        for (const number of printer.pages) {
          if (number <= Number(paper.firstChild?.dataset.number ?? 0)) continue;
          const image = Object.assign(new Image(), {
            src: `printers/${index}/pages/${number}`,
            alt: `Page ${number}`,
          });
          image.dataset.number = number;
          paper.prepend(image);
        }
        while (paper.children.length > printer.pages.length) paper.lastChild.remove();
      });
    }

    refresh();
    setInterval(refresh, 1000);
  </script>
</html>
