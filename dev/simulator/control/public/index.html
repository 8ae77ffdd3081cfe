<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Nearwell simulator</title>
    <link rel="icon" href="icon.png" />
    <link rel="stylesheet" href="theme.css" />
    <link rel="stylesheet" href="layout.css" />
    <link rel="stylesheet" href="controls.css" />
    <link rel="stylesheet" href="phone.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <aside id="phones" aria-label="App preview"></aside>

    <main>
      <header class="row page-header">
        <img src="icon.png" alt="" width="44" height="44" />
        <div class="fill">
          <h1>Nearwell simulator</h1>
          <p class="secondary">Sign in on the phone, then press SOS on a pendant.</p>
        </div>
        <button id="second-phone" class="outlined" aria-pressed="false">Second phone</button>
      </header>
      <p id="error" role="alert" hidden></p>

      <div class="columns">
        <div class="stack">
          <section>
            <h2>Server clock</h2>
            <div class="card row">
              <strong id="clock" class="fill"></strong>
              <button data-minutes="1">+1 min</button>
              <button data-minutes="30">+30 min</button>
              <button data-minutes="120">+2 h</button>
            </div>
          </section>
          <section>
            <h2>Pendants</h2>
            <div id="pendants" class="stack"></div>
          </section>
        </div>

        <div class="stack">
          <section class="logins">
            <h2>Test logins</h2>
            <div class="card list">
              <ul id="logins"></ul>
              <p class="row">
                <strong class="fill">Password</strong>
                <button id="password" class="copyable" title="Copy"></button>
              </p>
            </div>
          </section>
          <section>
            <h2>Pushes</h2>
            <ul
              id="pushes"
              class="card list feed"
              tabindex="0"
              data-empty="None yet. Press SOS to send one."
            ></ul>
          </section>
          <section>
            <h2>Emails</h2>
            <ul
              id="emails"
              class="card list feed"
              tabindex="0"
              data-empty="None yet. Invite and reset codes arrive here."
            ></ul>
          </section>
          <section>
            <h2>Unclaimed pendants: device ID and SIM number</h2>
            <ul
              id="unclaimed"
              class="card list"
              data-empty="All are paired. Unpair one to free it."
            ></ul>
          </section>
          <section>
            <h2>Send a position yourself</h2>
            <div class="card"><button id="curl" class="copyable" title="Copy"></button></div>
          </section>
        </div>
      </div>
    </main>

    <template id="phone-template">
      <div class="phone">
        <p class="secondary">Building the app. The first time takes a minute.</p>
        <iframe></iframe>
      </div>
    </template>

    <template id="pendant-template">
      <article class="card pendant">
        <header class="row">
          <span class="avatar" data-field="initial" aria-hidden="true"></span>
          <div class="fill">
            <h3 data-field="wearerName"></h3>
            <p class="secondary" data-field="imei"></p>
          </div>
          <span class="chip" data-field="activityLabel"></span>
          <button class="outlined" data-action="go_silent">Go silent</button>
          <button class="outlined" data-action="resume">Resume</button>
        </header>
        <fieldset>
          <button class="emergency" data-action="sos">SOS</button>
          <button class="accent" data-action="fall">Fall</button>
          <button class="accent" data-action="fall_cancel">Cancel fall</button>
          <button data-action="walk_out">Walk out</button>
          <button data-action="stroll">Stroll</button>
          <button data-action="walk_home">Walk home</button>
          <label class="row">
            <span class="secondary">Battery</span>
            <input class="fill" type="range" min="0" max="100" />
            <strong class="battery-level"></strong>
          </label>
        </fieldset>
      </article>
    </template>

    <template id="logins-template">
      <li class="row">
        <strong data-field="displayName"></strong>
        <span class="secondary fill" data-field="description"></span>
        <button class="copyable" title="Copy" data-field="email"></button>
      </li>
    </template>

    <template id="pushes-template">
      <li>
        <div class="row">
          <strong class="fill" data-field="title"></strong>
          <span class="chip emergency" data-field="priorityLabel"></span>
        </div>
        <p data-field="body"></p>
        <p class="secondary" data-field="recipients"></p>
      </li>
    </template>

    <template id="emails-template">
      <li>
        <strong data-field="subject"></strong>
        <p class="secondary">To <span data-field="to"></span></p>
        <p class="email-text" data-field="text"></p>
      </li>
    </template>

    <template id="unclaimed-template">
      <li class="row">
        <button class="copyable" title="Copy" data-field="imei"></button>
        <button class="copyable" title="Copy" data-field="simNumber"></button>
      </li>
    </template>
  </body>
</html>
