.brand {
  display: flex;
  align-items: center;
  gap: 12px;
}
.brand img {
  width: 48px;
  border-radius: 12px;
}
.brand h1 {
  font-size: 24px;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.15;
}

.login {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px;
}
.login:hover {
  background: var(--neutralTint);
}
.login:disabled {
  cursor: progress;
}
.login[aria-pressed='true'] {
  box-shadow: inset 0 0 0 2px var(--accent);
}

.avatar {
  flex: none;
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--infoTint);
  color: var(--info);
  font-size: 13px;
  font-weight: 600;
}
.avatar[data-role='supervisor'] {
  background: var(--packTint);
  color: var(--pack);
}

.failure {
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--badTint);
  color: var(--bad);
}

.inbox {
  padding: 10px 14px 12px;
  overflow-wrap: anywhere;
}
.inbox strong {
  color: var(--accent);
  font-size: 28px;
  font-weight: 800;
  letter-spacing: 0.16em;
  user-select: all;
}
.inbox strong[data-empty='true'] {
  color: var(--muted);
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 9px 14px;
  cursor: pointer;
}
.switch + .switch {
  border-top: 1px solid var(--line);
}

.switch input {
  width: 42px;
  height: 24px;
  border-radius: 12px;
  background: radial-gradient(circle, var(--paper) 8.5px, transparent 9.5px) left / 24px no-repeat
    var(--outline);
  appearance: none;
  cursor: pointer;
  transition: background 0.15s;
}
.switch input:checked {
  background-color: var(--accent);
  background-position: right;
}
