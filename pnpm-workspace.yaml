nodeLinker: hoisted
saveExact: true
allowBuilds:
  '@parcel/watcher': false
  node: true
  unrs-resolver: true
