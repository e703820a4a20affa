# `npm run content:publish` raises this.
version: 1
