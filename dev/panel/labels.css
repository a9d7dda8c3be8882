h2.title {
  color: var(--text);
  font-size: 22px;
  font-weight: 800;
  letter-spacing: -0.01em;
}

.steps {
  display: grid;
  gap: 8px;
  padding: 0;
  counter-reset: step;
}
.steps li {
  display: flex;
  gap: 12px;
  padding: 14px;
}
.steps li::before {
  flex: none;
  display: grid;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  background: var(--neutralTint);
  font-weight: 800;
  content: counter(step);
  counter-increment: step;
}
.steps li[aria-current='step']::before {
  background: var(--accent);
  color: var(--onAccent);
}

.label-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(124px, 1fr));
  gap: 8px;
}

.label {
  display: flex;
  flex-direction: column;
  min-width: 0;
  padding: 8px 10px 6px;
  border-radius: 8px;
  background: var(--paper);
  color: var(--ink);
  overflow-wrap: anywhere;
  transition: transform 0.1s;
}
.label:hover {
  transform: translateY(-2px);
}
.label:active {
  transform: scale(0.97);
}
.label small {
  color: var(--outline);
  font-size: 12px;
}
.label strong {
  flex: 1;
  font-size: 13px;
  line-height: 1.25;
}
.label img {
  width: 100%;
  height: 26px;
  margin-top: 6px;
}
.label code {
  font:
    12px/1.6 Inter,
    sans-serif;
  text-align: center;
}

/* Its height is fixed, so that one spot can be clicked again and again. */
.next-label {
  display: grid;
  height: 160px;
}
.next-label p {
  display: grid;
  place-items: center;
  padding: 16px;
  border-radius: 12px;
  background: var(--goodTint);
  color: var(--good);
  font-weight: 600;
}
.next-label .label {
  padding: 12px 24px 8px;
  border-radius: 12px;
  box-shadow: 0 0 0 4px var(--accent);
}
.next-label strong {
  font-size: 24px;
  font-weight: 800;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.next-label img {
  height: 60px;
}
.next-label code {
  font-size: 14px;
  letter-spacing: 0.12em;
}
