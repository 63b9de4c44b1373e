html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  display: flex;
  flex-direction: column;
  background: #f1f5f9;
  color: #0f172a;
  font: 600 13px system-ui, sans-serif;
  -webkit-tap-highlight-color: transparent;
  user-select: none;
}

[hidden] {
  display: none !important;
}

#stage {
  position: relative;
  flex: 1;
  overflow: hidden;
}

canvas {
  position: absolute;
}

#explode {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 20px;
}

#explode input {
  flex: 1;
  min-width: 0;
  height: 44px;
  margin: 0;
  appearance: none;
  background: linear-gradient(#64748b, #64748b) center / 100% 4px no-repeat;
  accent-color: #2563eb;
  touch-action: none;
}

#explode input::-webkit-slider-thumb {
  width: 28px;
  height: 28px;
  border: 3px solid #ffffff;
  border-radius: 50%;
  appearance: none;
  background: #2563eb;
  box-shadow: 0 1px 4px rgba(15, 23, 42, 0.35);
}

/* A label on a leader line, whose lower end is at the part. */
.hotspot {
  position: absolute;
  top: -44px;
  left: -22px;
  display: flex;
  align-items: flex-start;
  justify-content: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  background: linear-gradient(#0f172a, #0f172a) center / 1.5px 100% no-repeat;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.hotspot span {
  box-sizing: border-box;
  flex: none;
  min-width: 26px;
  padding: 0 6px;
  border: 1.5px solid #0f172a;
  border-radius: 13px;
  background: #ffffff;
  line-height: 23px;
}

.hotspot:active {
  opacity: 0.75;
}

.hotspot[aria-pressed='true'] span {
  border-color: #ffffff;
  background: #2563eb;
  color: #ffffff;
}
