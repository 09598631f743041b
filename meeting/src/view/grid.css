.grid {
  --columns: 2;
  --gap: 10px;
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  justify-content: center;
  gap: var(--gap);
  min-height: 0;
  padding: 6px 14px 10px;
  list-style: none;
  touch-action: pan-y pinch-zoom;
}

@media (max-aspect-ratio: 1/1) {
  .grid[data-count='2'] {
    --columns: 1;
  }

  .grid[data-count='3'] .tile:first-child {
    --columns: 1;
  }
}

@media (min-aspect-ratio: 5/4) {
  .grid:is([data-count='3'], [data-count='5'], [data-count='6']) {
    --columns: 3;
  }
}

.grid[data-count='1'] {
  --columns: 1;
}

.tile {
  position: relative;
  /* Half a pixel less, so that rounding never wraps a row early. */
  width: calc((100% + var(--gap)) / var(--columns) - var(--gap) - 0.5px);
  border-radius: 20px;
  background: var(--surface);
  transition: box-shadow 150ms;
}

.tile.is-speaking {
  box-shadow:
    0 0 0 2px var(--background),
    0 0 0 5px var(--primary);
}

.tile video,
.avatar,
.avatar img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  object-fit: cover;
}

.tile video {
  opacity: 0;
}

.tile video.is-playing {
  opacity: 1;
  transition: opacity 200ms;
}

.tile video.is-mirrored {
  transform: scaleX(-1);
}

.avatar {
  display: grid;
  place-items: center;
  overflow: hidden;
  background: rgb(var(--avatar) / 16%);
  container-type: size;
}

.avatar-circle {
  --size: 64px;
  position: relative;
  display: grid;
  place-items: center;
  width: var(--size);
  height: var(--size);
  margin-bottom: 16px;
  border-radius: 50%;
  background: rgb(var(--avatar));
  box-shadow: 0 0 0 calc(var(--size) / 8) rgb(var(--avatar) / 22%);
  color: var(--cream);
  font:
    700 calc(var(--size) * 0.38) / 1 'Playfair Display',
    serif;
}

@supports (width: 1cqmin) {
  .avatar-circle {
    --size: min(44cqmin, 120px);
  }
}

.label {
  --icon-size: 14px;
  position: absolute;
  bottom: 10px;
  left: 10px;
  display: flex;
  align-items: center;
  max-width: calc(100% - 20px);
  padding: 4px 10px;
  overflow: hidden;
  border-radius: 999px;
  background: var(--scrim);
  color: #fff;
  font-size: 0.8125rem;
  font-weight: 500;
  white-space: pre;
}

.label .icon {
  margin-right: 5px;
}

.is-speaking .label {
  background: var(--primary);
  color: var(--background);
}

.name,
.role {
  overflow: hidden;
  text-overflow: ellipsis;
}

/* The role is shortened before the name. */
.role {
  flex-shrink: 100000;
}

.badge {
  --icon-size: 16px;
  position: absolute;
  top: 10px;
  width: 30px;
  height: 30px;
  border-radius: 50%;
}

.mute-badge {
  right: 10px;
  background: var(--scrim);
  color: var(--error);
}

.hand-badge {
  left: 10px;
  background: var(--primary);
  color: var(--background);
}

@media (prefers-reduced-motion: reduce) {
  .tile,
  .tile video.is-playing {
    transition: none;
  }
}
