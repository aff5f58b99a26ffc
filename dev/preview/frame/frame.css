.phone-screen {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* A desktop browser has no safe area, so this pads the element that SafeAreaProvider measures. */
.phone-screen > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.phone-screen * {
  scrollbar-width: none;
}

.phone-screen input,
.phone-screen textarea {
  outline: none;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

.status-bar {
  top: 0;
  left: 10%;
  color: #fff;
  mix-blend-mode: difference;
  font:
    600 14px / var(--inset-top) system-ui,
    sans-serif;
}

.status-bar::before {
  content: attr(data-time);
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #7c8789;
}

.map-credit {
  position: absolute;
  left: 16px;
  margin-bottom: 6px;
  font:
    11px system-ui,
    sans-serif;
  pointer-events: none;
}

.camera-image {
  position: absolute;
  inset: 0;
  background:
    radial-gradient(circle at 20% 25%, #5b3f8c 0, transparent 35%),
    radial-gradient(circle at 85% 45%, #1f6f6b 0, transparent 40%),
    radial-gradient(circle at 35% 85%, #7a3d52 0, transparent 35%), #14181f;
}

.camera-image[data-torch='true'] {
  filter: brightness(1.6);
}

/* A short screen has a home button and a low status bar. */
@media (max-height: 700px) {
  .phone-screen {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .status-bar {
    left: calc(50% - 18px);
    font-size: 12px;
  }

  .home-indicator {
    display: none;
  }
}

.fixture-error {
  padding: 48px 16px;
  color: #b23a26;
  white-space: pre-wrap;
}
