:root {
  color-scheme: light dark;
  --background: #f5f6f7;
  --foreground: #0d0d0d;
  --muted: #5d6b82;
  --tint: #f7c645;
  --on-tint: #0d0d0d;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d0d0d;
    --foreground: #fff;
    --muted: #a6aebb;
  }
}

body {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  margin: 0;
  background: var(--background);
  color: var(--foreground);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  text-align: center;
}

main {
  max-width: 22rem;
  padding: 1.5rem;
}

svg {
  width: 3.5rem;
  padding: 1rem;
  border-radius: 1.375rem;
  background: var(--tint);
  fill: var(--on-tint);
}

h1 {
  margin: 1.25rem 0 0;
  font-size: 1.625rem;
  letter-spacing: -0.03em;
}

p {
  margin: 0.5rem 0;
  color: var(--muted);
}

a {
  display: block;
  margin: 1.5rem 0;
  padding: 1rem;
  border-radius: 2rem;
  background: var(--tint);
  color: var(--on-tint);
  font-weight: 700;
  text-decoration: none;
}

a:active {
  opacity: 0.7;
}
