.label-viewer {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: radial-gradient(#424d59, #161c24);
  color: #c9d6e2;
  font:
    500 13px Inter,
    sans-serif;
}

.label-viewer img {
  position: absolute;
  width: 36%;
  height: 30%;
  padding: 8px 14px;
  border-radius: 6px;
  background: white;
  animation: pass-label 1.4s forwards;
}

@keyframes pass-label {
  0% {
    transform: scale(0.85) rotate(-3deg);
  }
  12%,
  75% {
    transform: none;
    opacity: 1;
  }
  100% {
    opacity: 0;
  }
}
