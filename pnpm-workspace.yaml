nodeLinker: hoisted
saveExact: true
# The project runs on its own Node, whichever one installs it.
nodeVersion: 24.24.0
allowBuilds:
  '@parcel/watcher': false
  node: true
  unrs-resolver: true
permissions:
  expo-sqlite:
    skills: false
  tsdown:
    skills: false
