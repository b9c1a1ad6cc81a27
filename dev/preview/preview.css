body {
  background: #0b0d1a;
}

/* The app's fields draw their own focus state, as they do on a phone. */
#root :is(input, textarea) {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
#root div:has(+ input[role='switch']) {
  background: #fff !important;
}

#simulator {
  display: none;
}

/* A narrow window or a touch screen is the device itself, so only a desktop gets the frame. */
@media (min-width: 780px) and (pointer: fine) {
  body {
    --device-width: 390px;
    --device-height: min(844px, 100vh - 32px);
    --panel-width: 300px;
    --gap: 40px;
    --device-left: calc((100vw - var(--device-width) - var(--gap) - var(--panel-width)) / 2);
  }

  body:has([data-tablet='true']) {
    --device-width: min(640px, 100vw - 390px);
  }

  /* The app's root, and the element that each open dialog adds beside it. */
  #root,
  body > div:has([aria-modal]) {
    position: absolute;
    top: 50%;
    left: var(--device-left);
    width: var(--device-width);
    height: var(--device-height) !important;
    overflow: hidden;
    border-radius: 24px;
    box-shadow: 0 0 0 6px #272b45;
    transform: translateY(-50%);
  }

  #simulator {
    display: block;
    position: absolute;
    top: 50%;
    left: calc(var(--device-left) + var(--device-width) + var(--gap));
    box-sizing: border-box;
    width: var(--panel-width);
    max-height: calc(100vh - 32px);
    overflow-y: auto;
    padding: 20px;
    border: 1px solid #272b45;
    border-radius: 16px;
    background: #14172b;
    color: #c9cde0;
    color-scheme: dark;
    font:
      14px/20px DMSans_400Regular,
      sans-serif;
    transform: translateY(-50%);
  }
}

#simulator h2 {
  margin: 0;
  color: #fff;
  font:
    19px Raleway_700Bold,
    sans-serif;
}

#simulator h3,
#simulator summary {
  margin: 18px 0 6px;
  font:
    12px DMSans_600SemiBold,
    sans-serif;
  letter-spacing: 1px;
  text-transform: uppercase;
}

#simulator label {
  display: block;
}

#simulator [role='group'] label {
  display: inline-block;
  min-width: 50%;
}

#simulator select {
  width: 100%;
  padding: 10px 6px;
  border: 1px solid #3a3f63;
  border-radius: 8px;
  background: #0b0d1a;
  color: #fff;
  font: inherit;
  text-overflow: ellipsis;
}

#simulator input {
  margin: 8px 8px 8px 0;
  accent-color: #4fe8b2;
}

#simulator output {
  display: block;
  min-height: 80px;
  color: #4fe8b2;
}
