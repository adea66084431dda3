<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Claim desk</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/desk/desk.css" />
    <script src="/desk/main.js" defer></script>
  </head>
  <body>
    <header>
      <h1>Claim desk</h1>
      <button id="lock" class="plain" hidden>Lock</button>
    </header>
    <main>
      <p id="problem" role="alert"></p>

      <form id="unlock" class="card" hidden>
        <label for="token">Admin token</label>
        <div class="row">
          <input id="token" type="password" autocomplete="current-password" required />
          <button class="filled">Open the desk</button>
        </div>
        <p class="muted">This tab keeps it until you lock the desk or close the tab.</p>
      </form>

      <div id="desk" hidden>
        <form id="find" class="card" role="search">
          <label for="code">Claim code</label>
          <div class="row">
            <input id="code" class="code" autocomplete="off" autocapitalize="characters" spellcheck="false" required />
            <button class="filled">Find</button>
          </div>
          <p class="muted">On the member’s receipt, under Rewards.</p>
        </form>

        <section id="claim" class="card" aria-labelledby="reward" tabindex="-1" hidden>
          <h2 id="reward" dir="auto"></h2>
          <p id="status" role="status"></p>
          <dl>
            <div>
              <dt>Username</dt>
              <dd id="username"></dd>
            </div>
            <div>
              <dt>Code</dt>
              <dd id="claim-code" class="code"></dd>
            </div>
            <div>
              <dt>Cost</dt>
              <dd id="cost"></dd>
            </div>
            <div>
              <dt>Redeemed</dt>
              <dd id="redeemed"></dd>
            </div>
          </dl>
          <p id="instructions" class="muted" dir="auto"></p>
          <div id="actions" class="row">
            <button id="hand-over" class="filled">Hand over</button>
            <button id="cancel" class="danger">Cancel claim</button>
          </div>
        </section>

        <section aria-labelledby="waiting-title">
          <header>
            <h2 id="waiting-title">Waiting claims</h2>
            <button id="refresh" class="plain">Refresh</button>
          </header>
          <p id="nobody" class="card muted" hidden>No claims are waiting.</p>
          <ul id="waiting"></ul>
          <nav id="pages" class="row" aria-label="Pages of waiting claims">
            <button id="previous">Previous</button>
            <span id="page" class="muted"></span>
            <button id="next">Next</button>
          </nav>
        </section>
      </div>

      <dialog id="confirm" class="card" aria-labelledby="confirm-title">
        <h2 id="confirm-title">Cancel this claim?</h2>
        <p id="consequence"></p>
        <form method="dialog" class="row">
          <button autofocus>Keep it</button>
          <button id="refund" class="danger">Cancel and refund</button>
        </form>
      </dialog>
    </main>
  </body>
</html>
